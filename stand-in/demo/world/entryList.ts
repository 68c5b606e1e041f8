/** Every team and driver here is fiction. */

export interface Team {
  name: string;
  colour: string;
  /** How much slower than the ideal car, as a share of lap time. */
  deficit: number;
  /** Its place along the pit lane, from 0. */
  garage: number;
}

export interface Entrant {
  number: string;
  firstName: string;
  lastName: string;
  code: string;
  team: Team;
}

type Seat = [number: number, firstName: string, lastName: string];

// prettier-ignore
const TEAMS: [name: string, colour: string, deficit: number, ...seats: Seat[]][] = [
  ['Kestrel', 'FF7A1A', 0.001, [7, 'Ilan', 'Marovec'], [21, 'Teo', 'Quillard']],
  ['Borealis', '2EE6C5', 0.002, [9, 'Sunniva', 'Dahlvik'], [34, 'Kaito', 'Yumehara']],
  ['Vermiglio', 'F2384F', 0.003, [15, 'Dario', 'Fenzato'], [28, 'Amara', 'Okendu']],
  ['Halcyon', '4F8DFF', 0.005, [2, 'Rafe', 'Winterlow'], [46, 'Inès', 'Belcastre']],
  ['Ironbark', '3FAE5A', 0.009, [19, 'Callum', 'Tarrowby'], [52, 'Nilo', 'Escavar']],
  ['Solstice', 'FFD23F', 0.011, [8, 'Zoltan', 'Ujvarosi'], [37, 'Priya', 'Ravendal']],
  ['Mistral', 'FF8FC7', 0.013, [24, 'Léonie', 'Charvaux'], [61, 'Joaquim', 'Arvoredo']],
  ['Tundra', 'D7E3EE', 0.016, [13, 'Eero', 'Kivisalmo'], [42, 'Mateus', 'Drovani']],
  ['Amethyst', 'A47BFF', 0.02, [26, 'Hana', 'Sobotkin'], [58, 'Idris', 'Nakaroun']],
  ['Lodestar', '7FD4FF', 0.025, [32, 'Wren', 'Galloran'], [74, 'Bastian', 'Irmscheid']],
  ['Copperline', 'C58B5A', 0.032, [39, 'Tomas', 'Jelvinek'], [86, 'Odile', 'Vautrenne']],
];

export const ENTRANTS: readonly Entrant[] = TEAMS.flatMap(([name, colour, deficit, ...seats], garage) => {
  const team = { name, colour, deficit, garage };
  return seats.map(([number, firstName, lastName]) => ({
    number: String(number),
    firstName,
    lastName,
    code: lastName.slice(0, 3).toUpperCase(),
    team,
  }));
});

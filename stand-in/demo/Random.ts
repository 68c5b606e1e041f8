import { createHash } from 'node:crypto';

/** Repeatable chance. Each set of labels gives its own sequence, so one use never disturbs another. */
export class Random {
  private state: number;

  constructor(...labels: (string | number)[]) {
    this.state = createHash('sha256').update(labels.join('/')).digest().readUInt32LE();
  }

  /** From 0 up to 1, by a linear congruential step. */
  next(): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }

  between(least: number, most: number): number {
    return least + (most - least) * this.next();
  }

  whole(least: number, most: number): number {
    return Math.floor(this.between(least, most + 1));
  }

  /** Within `spread` of 0, and more often near it. */
  jitter(spread: number): number {
    return (this.next() - this.next()) * spread;
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<T>(choices: readonly T[]): T {
    const choice = choices[this.whole(0, choices.length - 1)];
    if (choice === undefined) throw new RangeError('There is nothing to pick from');
    return choice;
  }
}

import { messageOf } from '../relay/runtime/log';
import { VERSION } from '../relay/runtime/packageFiles';
import { closeOnSignal, type Service } from './shutdown';

type Command = (args: string[]) => Promise<Service | null>;

// Each is loaded when it is called, so that `inspect` does not wait for a web server's code.
const COMMANDS = new Map<string, Command>([
  ['serve', async (args) => (await import('./serve')).serve(args)],
  ['stand-in', async (args) => (await import('./standIn')).standIn(args)],
  ['inspect', async (args) => (await import('./inspect')).inspect(args)],
]);

async function main(args: string[]): Promise<void> {
  const [first] = args;
  if (first === '--version') return console.log(VERSION);
  const [name, ...rest] = first === undefined || first.startsWith('-') ? ['serve', ...args] : [first, ...args.slice(1)];
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`There is no command "${name}". The commands are ${[...COMMANDS.keys()].join(', ')}.`);
  const service = await command(rest);
  if (service) closeOnSignal(service);
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => {});

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(`live-f1-timing: ${messageOf(error)}`);
  process.exitCode = 1;
});

import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { newFolder, SESSION_CALLS, SMALL_RACE, smallArchive } from '../relay/testing/smallArchive';
import { describeMoment } from '../timing/replay/describe';
import { packed } from '../timing/testing/feedScript';
import { timelineOf } from '../timing/testing/sharedData';
import { inspect } from './inspect';
import { serve } from './serve';
import { standIn } from './standIn';

const COMMAND = 'bin/live-f1-timing.mjs';

beforeAll(() => void execFileSync(process.execPath, ['scripts/build.mjs', 'server']));

const run = (...args: string[]): Promise<{ stdout: string; stderr: string; code?: number }> =>
  promisify(execFile)(process.execPath, [COMMAND, ...args]).catch((failure) => failure);

async function launch(args: string[], env = {}) {
  const child = spawn(process.execPath, [COMMAND, ...args, '--port', '0'], {
    env: { ...process.env, F1_TOKEN: '', ...env },
  });
  const closed = once(child, 'close');
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  async function printed(pattern: RegExp) {
    while (!pattern.test(output)) await once(child.stdout, 'data');
    return pattern.exec(output)![0];
  }
  async function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return { code: (await closed)[0], output };
  }
  const origin = await printed(/http:\/\/127\.0\.0\.1:\d+/);
  const manifest = async (): Promise<any> => (await fetch(`${origin}${SESSION_CALLS}/replay`)).json();
  return { origin, printed, stop, manifest };
}

describe('inspect', () => {
  const FIELDS = {
    session: 'key meetingKey type name start end gmtOffset archivePath status',
    clock: 'remaining lap totalLaps',
    trackStatus: 'code label',
    drivers: 'number code fullName teamName teamColour',
    lines:
      'driverNumber position gapToLeader interval lastLap sectors bestLap bestLapNumber compound stops inPit pitOut retired knockedOut qualiPart',
    stints: 'driverNumber index compound startLap endLap isNew',
    pitStops: 'driverNumber lap durationS at',
    lapPositions: 'driverNumber lap position',
    overtakes: 'lap byDriver onDriver newPosition',
    messages: 'at category flag scope lap text',
    weather: 'at airTemp trackTemp humidity pressure windSpeed windDirection rainfall',
    positions: 'at driverNumber x y z status',
    cars: 'at driverNumber speed gear rpm throttle brake drs',
  };

  it("prints a moment as one JSON object, with the data model's names", async () => {
    const { stdout, stderr } = await run('inspect', smallArchive().session, '--at', '00:03:00.500');
    const moment = JSON.parse(stdout);
    expect([Object.keys(moment), stderr]).toEqual([Object.keys(FIELDS), '']);
    for (const [part, names] of Object.entries(FIELDS)) {
      expect(Object.keys([moment[part]].flat()[0] ?? {}), part).toEqual(expect.arrayContaining(names.split(' ')));
    }
    expect([moment.positions[0].x, moment.cars[0].speed, moment.pitStops[0].durationS]).toEqual([180.5, 180, 22]);
    const { timeline, manifest } = timelineOf(SMALL_RACE);
    expect(moment).toEqual(describeMoment(timeline, manifest, 180_500));
  });

  it("reads to the end by default, counts torn lines, and goes by the folder's name without a SessionInfo", async () => {
    const { session, save, remove } = smallArchive();
    remove('SessionInfo.jsonStream');
    save('TimingData.jsonStream', `${SMALL_RACE.TimingData}00:03:00.000{"Lin`);
    const { stdout, stderr } = await run('inspect', session);
    expect(JSON.parse(stdout)).toMatchObject({
      session: { type: 'race', meetingName: 'São Paulo Grand Prix', skippedLines: 1 },
      stints: [{ endLap: 1 }],
    });
    expect(stderr).toMatch(/no readable SessionInfo.*\nSkipped 1 unreadable line\./);
  });
});

describe('serve', () => {
  it('says where it is, survives being killed while it prepares, and stops cleanly', async () => {
    const host = await launch(['stand-in', '--archive', smallArchive().archive]);
    const setFault = (archive: string) =>
      fetch(`${host.origin}/control/faults`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ archive, archivePath: 'CarData' }),
      });
    const dataDir = newFolder();
    const start = () => launch(['--upstream', host.origin, '--data-dir', dataDir]);

    await setFault('timeout');
    const killed = await start();
    const cutOff = expect(killed.manifest()).rejects.toThrow();
    await killed.printed(/Preparing 2026 Test Grand Prix, Race…/);
    await Promise.all([killed.stop('SIGKILL'), cutOff, setFault('none')]);

    const second = await start();
    const whole = await second.manifest();
    expect(whole.topics).toContain('carData');
    expect(await second.stop('SIGINT')).toEqual({
      code: 0,
      output: expect.stringMatching(/^Live F1 Timing is at http.*--host 0\.0\.0\.0.*Prepared .*Stopped\.\n$/s),
    });

    // As a power cut could leave it.
    truncateSync(join(dataDir, 'sessions', readdirSync(join(dataDir, 'sessions'))[0]!), 1500);
    expect(await (await start()).manifest()).toEqual(whole);
  });

  it('refuses what is past its limits under a memory cap, and goes on serving', async () => {
    const { archive, session, save } = smallArchive();
    const env = { NODE_OPTIONS: '--max-old-space-size=64' };
    const relay = await launch(['--archive', archive, '--data-dir', newFolder()], env);
    const refusal = (message: string) => ({ code: 'tooLarge', message: expect.stringContaining(message) });
    const bomb = (bytes: number) => `00:00:01.000"${packed(' '.repeat(bytes))}"\n`;

    truncateSync(join(session, 'CarData.z.jsonStream'), 201e6);
    expect(await relay.manifest()).toEqual(refusal('CarData.z.jsonStream is over the limit of 200 MB'));
    save('CarData.z.jsonStream', bomb(5e6));
    expect(await relay.manifest()).toEqual(refusal('inflates past the limit of 4 MB'));
    save('CarData.z.jsonStream', bomb(3e6).repeat(1000));
    expect(await relay.manifest()).toEqual(refusal('100 times its size'));
    save('CarData.z.jsonStream', `00:00:01.000${'['.repeat(2e7)}\n${SMALL_RACE['CarData.z']}`);
    expect(await relay.manifest()).toMatchObject({ skippedLines: 1, topics: expect.arrayContaining(['carData']) });

    const second = serve(['--demo', '--data-dir', newFolder(), '--port', new URL(relay.origin).port]);
    await expect(second).rejects.toThrow(/Port \d+ is in use/);
  });
});

describe('arguments', () => {
  it('a mistake ends the command with one line and status 1', async () => {
    const { code, stdout, stderr } = await run('replay');
    expect([code, stdout]).toEqual([1, '']);
    expect(stderr).toBe('live-f1-timing: There is no command "replay". The commands are serve, stand-in, inspect.\n');
  });

  it.each(['serve', 'stand-in', 'inspect'])('%s has --help', async (command) => {
    expect((await run(command, '--help')).stdout).toMatch(new RegExp(`^Usage: live-f1-timing \\[?${command}`));
  });

  const COMMANDS = {
    serve: (args: string[]) => serve(['--demo', '--data-dir', newFolder(), ...args]),
    standIn,
    inspect,
  };
  it.each<[keyof typeof COMMANDS, string, string]>([
    ['serve', '--prot 80', "Unknown option '--prot'. See --help."],
    ['serve', '--port 99999', '--port takes a number from 0 to 65535'],
    ['serve', '--archive=', '--archive needs a value'],
    ['serve', '--archive no-such-folder', 'is not a folder'],
    ['serve', '--archive . --upstream http://127.0.0.1:1', 'not both'],
    ['serve', '--upstream 127.0.0.1:1', '--upstream takes an address'],
    ['serve', '--calendar https://calendar.invalid/f1.ics', 'nothing outside this machine is contacted'],
    ['serve', '--calendar webcals://calendar.invalid/f1.ics', 'nothing outside this machine is contacted'],
    ['standIn', '--speed 2', '--from and --speed need --live KEY'],
    ['standIn', '--live 1', 'There is no session 1 to play'],
    ['standIn', '--live 90045 --speed 0', '--speed takes a number above 0'],
    ['inspect', 'one two', 'Give one session folder'],
    ['inspect', 'no-such-folder', 'is not a folder'],
    ['inspect', 'docs', 'has no .jsonStream files'],
    ['inspect', '. --at 46:41', '--at takes a time such as 00:46:41'],
  ])('%s %s', async (command, args, message) => {
    await expect(COMMANDS[command](args.split(' '))).rejects.toThrow(message);
  });
});

import {
  advanceSeconds,
  installFakeTimers,
  launchMonitor,
  launchNight,
} from '../../dev/testing/monitorHarness';

installFakeTimers();

test('plays the tone without changing the system volume or the brightness', async () => {
  const { monitor, services, getPhone } = await launchMonitor();
  services.phone.setState({ volume: 0.3 });
  void monitor.playTestSound();
  await advanceSeconds(3);
  expect(getPhone()).toMatchObject({ toneVolume: 1, volume: 0.3, brightness: null });
});

test('resolves after 4 s with the tone stopped', async () => {
  const { monitor, getPhone } = await launchMonitor();
  await Promise.all([monitor.playTestSound(), advanceSeconds(4)]);
  expect(getPhone().toneVolume).toBeNull();
});

test.each([
  ['rejects', () => Promise.reject(new Error('rejected'))],
  ['hangs', () => new Promise(() => undefined)],
  ['resolves without playing', () => Promise.resolve()],
])('rejects when the player %s', async (_name, playTone) => {
  const { monitor, services } = await launchMonitor();
  services.audio.playTone = playTone;
  await Promise.all([
    expect(monitor.playTestSound()).rejects.toThrow('test sound failed'),
    advanceSeconds(4),
  ]);
});

test('neither stops nor lowers a sounding alarm', async () => {
  const { monitor, services, getPhone } = await launchNight('50@0');
  const volumes = [getPhone().toneVolume];
  services.phone.subscribe(({ toneVolume }) => volumes.push(toneVolume));
  await Promise.all([monitor.playTestSound(), advanceSeconds(6)]);
  expect(volumes).toEqual([...volumes].sort((first, second) => first - second));
});

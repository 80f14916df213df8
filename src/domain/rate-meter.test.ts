import { RateMeter } from './rate-meter';

it('has no rate until the samples span enough time', () => {
  const meter = new RateMeter();
  meter.addSample(0, 0);

  expect(meter.addSample(50, 1_000_000)).toBeNull();
});

it('returns bytes per second', () => {
  const meter = new RateMeter();
  meter.addSample(0, 0);

  expect(meter.addSample(500, 1_000_000)).toBe(2_000_000);
});

it('falls to zero when the count stops growing', () => {
  const meter = new RateMeter();
  meter.addSample(0, 0);
  meter.addSample(1000, 5000);

  expect(meter.addSample(4000, 5000)).toBe(0);
});

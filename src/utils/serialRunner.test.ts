import {createSerialRunner} from './serialRunner';

it('gives the calls made during a run one further run', async () => {
  let runCount = 0;
  const laterRuns: Promise<number>[] = [];
  const requestRun = createSerialRunner(async () => {
    runCount += 1;
    if (runCount === 1) {
      laterRuns.push(requestRun(), requestRun());
    }
    return runCount;
  });

  await requestRun();

  expect(await Promise.all(laterRuns)).toEqual([2, 2]);
});

it('runs again after a failed run', async () => {
  const requestRun = createSerialRunner(
    jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('done'),
  );
  await expect(requestRun()).rejects.toThrow('failed');

  expect(await requestRun()).toBe('done');
});

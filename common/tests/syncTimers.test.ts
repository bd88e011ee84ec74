import { createRetryingTask } from "../src/client/retryingTask";
import { runTransfer, type TransferControl } from "../src/client/transfer";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("runTransfer", () => {
  const startTransfer = () => {
    let control!: TransferControl;
    const result = runTransfer((transferControl) => {
      control = transferControl;
      return new Promise((_resolve, reject) =>
        control.signal.addEventListener("abort", reject),
      );
    }, {}).catch((error: unknown) => error);
    return { control, result };
  };

  it("keeps a slow transfer that makes progress", () => {
    const { control } = startTransfer();
    for (const fraction of [0.1, 0.2, 0.3]) {
      jest.advanceTimersByTime(59_000);
      control.onProgress(fraction);
    }

    expect(control.signal.aborted).toBe(false);
  });

  it("times out 60 s after the last progress event", async () => {
    const { control, result } = startTransfer();
    control.onProgress(0.5);
    jest.advanceTimersByTime(60_000);

    expect(await result).toMatchObject({ code: "timeout" });
  });
});

describe("createRetryingTask", () => {
  it("repeats a failing run with delays that grow to 30 s at most", async () => {
    const runTimes: number[] = [];
    const task = createRetryingTask(() => {
      runTimes.push(Date.now());
      return Promise.reject(new Error("unreachable"));
    }, jest.fn());
    await task.trigger();
    await jest.advanceTimersByTimeAsync(300_000);

    const delays = runTimes
      .slice(1)
      .map((time, index) => time - runTimes[index]!);
    expect(delays[0]).toBeLessThanOrEqual(500);
    expect(delays.at(-1)).toBeGreaterThanOrEqual(15_000);
    expect(Math.max(...delays)).toBeLessThanOrEqual(30_000);
  });

  it("runs once more for all the triggers that arrive during a run", async () => {
    const work = jest.fn(
      () => new Promise<void>((resolve) => setTimeout(resolve, 100)),
    );
    const task = createRetryingTask(work, jest.fn());
    void task.trigger();
    await jest.advanceTimersByTimeAsync(50);
    void task.trigger();
    void task.trigger();
    await jest.runAllTimersAsync();

    expect(work).toHaveBeenCalledTimes(2);
  });
});

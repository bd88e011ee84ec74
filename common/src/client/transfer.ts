import { TransientError } from "./errors";

const TRANSFER_IDLE_TIMEOUT_MS = 60_000;

export interface TransferControl {
  /** Takes the transferred fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/**
 * Runs a file transfer, and aborts it when no progress event arrives for
 * TRANSFER_IDLE_TIMEOUT_MS. A slow transfer that keeps moving never times out.
 */
export const runTransfer = async <Result>(
  transfer: (control: TransferControl) => Promise<Result>,
  { onProgress, signal }: Partial<TransferControl>,
): Promise<Result> => {
  const controller = new AbortController();
  const abort = (): void => {
    controller.abort();
  };
  let timer = setTimeout(abort, TRANSFER_IDLE_TIMEOUT_MS);
  let isSettled = false;
  if (signal?.aborted) abort();
  signal?.addEventListener("abort", abort);

  try {
    return await transfer({
      signal: controller.signal,
      onProgress: (fraction) => {
        if (isSettled) return;
        clearTimeout(timer);
        timer = setTimeout(abort, TRANSFER_IDLE_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    const isTimeout = controller.signal.aborted && !signal?.aborted;
    throw new TransientError(
      isTimeout ? "timeout" : "unreachable",
      `File transfer failed: ${String(error)}`,
    );
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
};

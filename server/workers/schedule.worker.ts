import { buildOutline, type Outline } from "../schedule/buildOutline";
import { readTasks } from "../schedule/readTasks";

/** Returns `null` when `bytes` is not a schedule. */
const parseSchedule = (bytes: Uint8Array): Outline | null => {
  const tasks = readTasks(bytes);
  return tasks && buildOutline(tasks);
};

export default parseSchedule;

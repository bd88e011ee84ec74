import * as fc from "fast-check";
import { runSimulation } from "../simulation/runSimulation";
import { stepsArbitrary } from "../simulation/steps";
import { startTestServer, type TestServer } from "../testing/server";

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 15);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

// A seed fixes the steps. Their interleaving with real I/O varies, so a failure is not shrunk.
it.each(Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index))(
  "seed %d: three phones lose and duplicate nothing",
  (seed) =>
    fc.assert(
      fc.asyncProperty(fc.noBias(stepsArbitrary), (steps) =>
        runSimulation(server, steps),
      ),
      { seed, numRuns: 1, endOnFailure: true },
    ),
);

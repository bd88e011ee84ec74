// Node 20 lacks Promise.withResolvers.
import "core-js/actual/promise/with-resolvers";
import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";
import http from "node:http";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);

configure({ asyncUtilTimeout: 20_000 });

// Replies of a real server update state at any time, which is outside act().
const printError = console.error;
console.error = (...args) => {
  if (!String(args[0]).includes("not wrapped in act")) printError(...args);
};

afterAll(() => {
  http.globalAgent.destroy();
});

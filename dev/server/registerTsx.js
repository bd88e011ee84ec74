// Lets a worker thread load TypeScript.
import { register } from "tsx/esm/api";

register();

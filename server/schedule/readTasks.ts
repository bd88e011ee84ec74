import {
  ParseOption,
  XmlDocument,
  XmlElement,
  XmlParseError,
  XmlXPath,
  type XmlNode,
} from "libxml2-wasm";
import type { TaskFields } from "./buildOutline";

const PARSE_OPTION: ParseOption =
  ParseOption.XML_PARSE_NO_XXE |
  ParseOption.XML_PARSE_NOBLANKS |
  ParseOption.XML_PARSE_COMPACT;
// `local-name()` matches with or without Microsoft Project's namespace.
const TASKS_XPATH = "/*[local-name()='Project']/*[local-name()='Tasks']";
const TASK_XPATH = "*[local-name()='Task']";
const CHILD_ELEMENTS_XPATH = XmlXPath.compile("*");

/** Reads direct children only: a Baseline has a Start and a Finish of its own. */
const readFields = (task: XmlNode): TaskFields => {
  const fields: TaskFields = {
    UID: "",
    Name: "",
    Start: "",
    Finish: "",
    WBS: "",
    OutlineLevel: "",
    OutlineNumber: "",
    IsNull: "",
    Active: "",
    ExternalTask: "",
  };
  for (const child of task.find(CHILD_ELEMENTS_XPATH)) {
    const name = child instanceof XmlElement ? child.name : "";
    if (Object.hasOwn(fields, name))
      fields[name as keyof TaskFields] = child.content.trim();
  }
  return fields;
};

/** Returns `null` unless `bytes` is well-formed Microsoft Project XML without a DOCTYPE. */
export const readTasks = (bytes: Uint8Array): TaskFields[] | null => {
  let document: XmlDocument | undefined;
  try {
    document = XmlDocument.fromBuffer(bytes, { option: PARSE_OPTION });
    const tasks = document.get(TASKS_XPATH);
    if (document.dtd || !tasks) return null;
    return tasks.find(TASK_XPATH).map(readFields);
  } catch (error) {
    if (error instanceof XmlParseError) return null;
    throw error;
  } finally {
    document?.dispose();
  }
};

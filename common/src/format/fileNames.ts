import { strToU8 } from "fflate";

// File systems allow 255 bytes; the rest leaves room for a suffix such as ".part".
const MAX_FILE_NAME_BYTES = 200;

// Path separators, characters that Windows forbids or a file URI reserves, and invisible ones.
// expo-file-system does not escape "[", "]" or "^", which Android's URI parser rejects.
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|#%[\]^\p{Cc}\p{Cf}\p{Cs}]/gu;
const EXTENSION_PATTERN = /\.[A-Za-z0-9]{1,10}$/;

const truncateToBytes = (text: string, maxBytes: number): string => {
  let result = "";
  for (const character of text) {
    if (strToU8(result + character).length > maxBytes) break;
    result += character;
  }
  return result;
};

/** Returns `fileName` as every file system accepts it, with its accents and extension. */
export const sanitizeFileName = (fileName: string): string => {
  const cleanName = fileName
    .normalize()
    .replace(UNSAFE_CHARACTER_PATTERN, " ")
    .replace(/\s+/g, " ")
    .trim();
  const extension = EXTENSION_PATTERN.exec(cleanName)?.[0] ?? "";
  const stem = truncateToBytes(
    cleanName.replace(EXTENSION_PATTERN, ""),
    MAX_FILE_NAME_BYTES - extension.length,
  );
  return (stem.replace(/^[. ]+|[. ]+$/g, "") || "file") + extension;
};

import axios, { type AxiosInstance, type AxiosResponse } from "axios";
import FormData from "form-data";

/** A plain HTTP client that resolves for every status. */
export const createHttpClient = (
  baseURL: string,
  token?: string,
): AxiosInstance =>
  axios.create({
    baseURL,
    proxy: false,
    validateStatus: null,
    maxRedirects: 0,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

/** Returns the body of a setup request; throws unless its status is 2xx. */
export const requireSuccess = async <Body>(
  request: Promise<AxiosResponse<Body>>,
): Promise<Body> => {
  const { status, data, config } = await request;
  if (status >= 300)
    throw new Error(
      `${config.method ?? ""} ${config.url ?? ""} returned status ${status}: ${JSON.stringify(data)}`,
    );
  return data;
};

interface FilePart {
  bytes: Uint8Array;
  fileName?: string;
  mimeType?: string;
}

/** Returns the `data` and `headers` of a multipart request: `fields`, then `file`. */
export const encodeMultipartForm = (
  fields: Record<string, string>,
  { bytes, fileName = "file", mimeType }: FilePart,
): { data: Buffer; headers: Record<string, string> } => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", Buffer.from(bytes), {
    filename: fileName,
    contentType: mimeType,
  });
  return { data: form.getBuffer(), headers: form.getHeaders() };
};

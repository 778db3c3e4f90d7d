import type { Endpoint, InputOf } from "@staydesk/domain/common/endpoint";
import { deliverFile } from "@/services/files";
import { downloadFromServer } from "@/stores/server";
import { useAction } from "./useAction";

/** Fetches a file, then shares it on a phone or downloads it in a browser. */
export const useDownload = <E extends Endpoint & { file: string }>(endpoint: E) =>
  useAction(async (input: InputOf<E>) => deliverFile(await downloadFromServer(endpoint, input)));

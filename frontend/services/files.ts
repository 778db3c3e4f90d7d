import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { DownloadedFile } from "@/api/apiClient";

const sharedFolder = () => new Directory(Paths.cache, "shared");

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export async function deliverFile({ name, mediaType, bytes }: DownloadedFile) {
  // Android's receiving app reads the file after the sheet closes, so it stays until the next one.
  await removeDeliveredFiles();
  sharedFolder().create();
  const file = new File(sharedFolder(), name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
}

export async function removeDeliveredFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

import type { DownloadedFile } from "@/api/apiClient";

let lastUrl: string | undefined;

export async function deliverFile({ name, mediaType, bytes }: DownloadedFile) {
  await removeDeliveredFiles();
  lastUrl = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  Object.assign(document.createElement("a"), { href: lastUrl, download: name }).click();
}

export async function removeDeliveredFiles() {
  if (lastUrl) URL.revokeObjectURL(lastUrl);
}

const DOWNLOAD_TIMEOUT_MS = 600_000;

export async function saveZipFile(client, path, name) {
  const { data } = await client.api.get(path, {
    responseType: 'blob',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const href = URL.createObjectURL(data);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export async function shareLink({ title, text, path }) {
  const url = location.origin + path;
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return true;
  }
  await navigator.share({ title, text, url }).catch((error) => {
    // Closing the sheet rejects too.
    if (error.name !== 'AbortError') throw error;
  });
  return false;
}

export async function shareLink({ title, text, url }) {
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

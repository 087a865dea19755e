/** Resolves to 'offered' after the browser's share sheet, or to 'copied' where it has none. */
export async function shareInvitation({ title, text }) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ title, text }).catch((error) => {
    // The parent closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}

/** `unavailable` leaves the file to be downloaded, which is also what people expect on a desktop. */
export async function offerOnShareSheet(
  file: File,
): Promise<'shared' | 'cancelled' | 'unavailable'> {
  const data = {files: [file]};
  if (!matchMedia('(pointer: coarse)').matches || !navigator.canShare?.(data)) return 'unavailable';
  // Browsers refuse some types only now, and any file once the tap is a few seconds old.
  return navigator.share(data).then(
    () => 'shared',
    error => (error.name === 'AbortError' ? 'cancelled' : 'unavailable'),
  );
}

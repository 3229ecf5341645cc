/** Two tabs would overwrite each other's stored records, so the newest one takes over. */
export function claimWindow(onOpenedElsewhere: () => void): () => void {
  const channel = new BroadcastChannel('leeway');
  channel.onmessage = onOpenedElsewhere;
  channel.postMessage('opened');
  return () => channel.close();
}

export function VideoEmbed({ url, title }) {
  return (
    <iframe
      src={url}
      title={title}
      allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
      sandbox="allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      // YouTube refuses to play, with error 153, for a page that sends no referrer.
      referrerPolicy="strict-origin-when-cross-origin"
      style={{ width: '100%', height: '100%', border: 0, background: 'black' }}
    />
  );
}

const YOUTUBE_PLAYER = 'https://www.youtube-nocookie.com';
const VIMEO_PLAYER = 'https://player.vimeo.com';

/** The only origins that the app ever shows in a web view or a frame. */
export const EMBED_ORIGINS = [YOUTUBE_PLAYER, VIMEO_PLAYER];

const MEDIA_FILE = /\.(mp4|m4v|mov|m3u8)$/i;

// YouTube writes a start time as "90", "90s" or "1m30s".
function startSeconds(time) {
  const [, hours = 0, minutes = 0, seconds = 0] =
    /^(?:(\d{1,2})h)?(?:(\d{1,3})m)?(?:(\d{1,5})s?)?$/.exec(time ?? '') ?? [];
  return hours * 3600 + minutes * 60 + Number(seconds);
}

function youTubeEmbed({ pathname, searchParams }) {
  const id = searchParams.get('v') ?? pathname.replace(/^\/((embed|shorts|live)\/)?|\/$/g, '');
  if (!/^[\w-]{11}$/.test(id) || id === 'videoseries') return null;
  const start = startSeconds(searchParams.get('t') ?? searchParams.get('start'));
  return `${YOUTUBE_PLAYER}/embed/${id}?autoplay=1&playsinline=1&rel=0${start ? `&start=${start}` : ''}`;
}

function vimeoEmbed({ pathname, searchParams }) {
  const [, id, hash = searchParams.get('h')] =
    /^\/(?:video\/)?(\d{1,12})(?:\/([\da-f]+))?\/?$/.exec(pathname) ?? [];
  if (!id) return null;
  // An unlisted video plays only with the hash from its link.
  return `${VIMEO_PLAYER}/video/${id}?autoplay=1&dnt=1${hash ? `&h=${encodeURIComponent(hash)}` : ''}`;
}

const HOSTS = [
  {
    name: 'YouTube',
    hostname: /^((www|m)\.)?(youtube\.com|youtube-nocookie\.com|youtu\.be)$/,
    embedUrlOf: youTubeEmbed,
  },
  { name: 'Vimeo', hostname: /^((www|player)\.)?vimeo\.com$/, embedUrlOf: vimeoEmbed },
];

/** A web address with no credentials in it, or null. */
export function webLink(text) {
  if (!/^https?:\/\//i.test(text)) return null;
  try {
    const url = new URL(text);
    return url.username || url.password ? null : url;
  } catch {
    return null;
  }
}

/**
 * How to play a link: `{kind: 'embed', host, embedUrl}` for a listed host, `{kind: 'file', host}`
 * for a media file, and null for anything else. An embed's address is rebuilt from the video's id.
 */
export function videoSource(link) {
  const url = webLink(link);
  if (!url) return null;
  const host = HOSTS.find(({ hostname }) => hostname.test(url.hostname));
  if (host) {
    const embedUrl = host.embedUrlOf(url);
    return embedUrl && { kind: 'embed', host: host.name, embedUrl };
  }
  return url.protocol === 'https:' && MEDIA_FILE.test(url.pathname)
    ? { kind: 'file', host: url.hostname }
    : null;
}

export const isEmbedPage = (link) => EMBED_ORIGINS.includes(webLink(link)?.origin);

import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

export function FilePlayer({ url, title, onError }) {
  const player = useVideoPlayer(url);

  useEffect(() => {
    let started = false;
    // Waits until it is ready: on the web, play() on a broken file is a rejection nobody can catch.
    function follow({ status }) {
      if (status === 'error') onError();
      if (status !== 'readyToPlay' || started) return;
      started = true;
      player.play();
    }
    const statuses = player.addListener('statusChange', follow);
    follow(player);
    return () => statuses.remove();
  }, [player, onError]);

  return (
    <VideoView
      player={player}
      accessibilityLabel={title}
      nativeControls
      playsInline
      contentFit="contain"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%', backgroundColor: 'black' },
});

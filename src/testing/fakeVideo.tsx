import { useEffect } from 'react';
import { View } from 'react-native';

class FakeVideoPlayer {
  uri = null;
  playing = false;
  muted = false;
  currentTime = 0;
  duration = 30;
  isReleased = false;
  private subscriptions = new Set<{ eventName; listener }>();

  addListener(eventName, listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emit(eventName, payload = undefined) {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload);
    }
  }

  play() {
    this.update({ playing: true });
  }

  pause() {
    this.update({ playing: false });
  }

  replace(source) {
    this.update({ uri: source?.uri ?? null, currentTime: 0 });
  }

  async replaceAsync(source) {
    this.replace(source);
  }

  release() {
    this.isReleased = true;
  }

  private update(properties) {
    if (this.isReleased) throw new Error('VideoPlayer was used after release()');
    Object.assign(this, properties);
  }
}

const players: FakeVideoPlayer[] = [];

export function createVideoPlayer() {
  const player = new FakeVideoPlayer();
  players.push(player);
  return player;
}

export function VideoView({ player, onFirstFrameRender }) {
  useEffect(() => {
    const subscription = player.addListener('firstFrame', onFirstFrameRender);
    return () => void subscription.remove();
  }, [player, onFirstFrameRender]);
  return <View testID="video-view" />;
}

export function listPlayers() {
  return players.filter((player) => !player.isReleased);
}

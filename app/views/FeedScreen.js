import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import Button from '../components/Button';
import Header from '../components/Header';
import PagedList from '../components/PagedList';
import PostCard from '../components/posts/PostCard';
import UnsentPosts from '../components/posts/UnsentPosts';
import Screen from '../components/Screen';
import { useFreshOnFocus } from '../hooks/useFreshOnFocus';
import { usePosts } from '../hooks/usePosts';
import { feedList } from '../services/posts/lists';
import { postOutbox } from '../services/posts/publishing';
import { useNetwork } from '../stores/network';
import { usePosition, viewCell } from '../stores/position';

export default function FeedScreen() {
  const navigation = useNavigation();
  const list = useRef(null);
  const located = usePosition((position) => viewCell(position) !== null);
  const guessedCity = usePosition(({ cell, lastCell, city }) => !cell && !lastCell && city?.name);
  const offline = useNetwork((network) => network.offline);
  const unsent = postOutbox.useEntries(({ entries }) => entries.length);
  // Offline there may never be a cell, and the request is what turns the spinner into Retry.
  const { query, posts, time } = usePosts({ ...feedList, enabled: located || offline });
  useFreshOnFocus(feedList.queryKey);

  useEffect(() => {
    if (unsent > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [unsent]);

  const compose = () => navigation.navigate('Compose');
  return (
    <Screen sky>
      <Header
        title="Feed"
        subtitle={guessedCity ? `Central ${guessedCity}` : 'Posts within 3 km'}
        right={<Button compact icon="add" title="New post" onPress={compose} />}
      />
      <PagedList
        ref={list}
        onSky
        query={query}
        items={posts}
        renderItem={({ item }) => <PostCard post={item} time={time} />}
        getItemType={({ mediaType }) => mediaType}
        ListHeaderComponent={UnsentPosts}
        empty={{
          emoji: '🌱',
          title: 'Nothing posted nearby today',
          message: 'Posts last 24 hours unless they are pinned. Show people what is happening around you.',
          action: { title: 'Write the first post', onPress: compose },
        }}
      />
    </Screen>
  );
}

import { usePosts } from '../../hooks/usePosts';
import { placePostList } from '../../services/posts/lists';
import PagedSection from '../PagedSection';
import PostCard from './PostCard';

const EMPTY = { title: 'No posts here right now', message: 'Post here to show what it is like today.' };

export default function PlacePosts({ placeId }) {
  const { query, posts, time } = usePosts(placePostList(placeId));
  return (
    <PagedSection title="Posts" query={query} empty={EMPTY}>
      {posts.map((post) => (
        <PostCard key={post.id} post={post} time={time} atPlace />
      ))}
    </PagedSection>
  );
}

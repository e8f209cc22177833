import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import Button from './Button';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import SectionLabel from './SectionLabel';

/** As PagedList, for a list that is one part of a scrolling page: further pages come at the press of a button. */
export default function PagedSection({ title, query, empty, children }) {
  const styles = useStyles();

  let after = null;
  if (query.isPending) after = <LoadingState compact />;
  else if (query.isFetchNextPageError) after = <ErrorState compact error={query.error} onRetry={query.fetchNextPage} />;
  else if (query.isError && children.length === 0) {
    after = <ErrorState compact error={query.error} onRetry={query.refetch} />;
  } else if (query.hasNextPage) {
    const more = `More ${title.toLowerCase()}`;
    after = (
      <Button compact kind="secondary" title={more} busy={query.isFetching} onPress={() => query.fetchNextPage()} />
    );
  } else if (children.length === 0) after = <EmptyState compact {...empty} />;

  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
      {after}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ section: { gap: space.md } }));

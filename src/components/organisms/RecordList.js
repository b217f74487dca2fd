import { memo, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { spacing } from '../../theme/index.js';
import PullToRefresh from '../atoms/PullToRefresh.js';

// A new or re-sorted first row must appear, not be scrolled past.
const SCROLL_ANCHORING = { disabled: true };

// Points of rows that stay mounted beyond each edge of the list.
const DRAW_DISTANCE = 250;

const getItemId = item => item.id;

const RecyclingList = memo(
  ({ resetKey, refreshing = false, onRefresh, ...listProps }) => {
    const listRef = useRef(null);
    useScrollToTop(listRef);

    useEffect(() => {
      listRef.current.scrollToTop();
    }, [resetKey]);

    return (
      <FlashList
        ref={listRef}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={getItemId}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && (
            <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />
          )
        }
        contentContainerStyle={styles.content}
        {...listProps}
      />
    );
  },
);

/** A recycling list of items with ids. It scrolls to the top when `resetKey` changes. */
const RecordList = props => {
  // FlashList mutates its layout table while rendering, so it must not get the
  // props of a transition, which React can interrupt or discard.
  const [committedProps, setCommittedProps] = useState(props);
  useLayoutEffect(() => setCommittedProps(props), [props]);

  return <RecyclingList {...committedProps} />;
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
});

export default RecordList;

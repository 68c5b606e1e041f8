import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { UnderlineTabs } from '../../components/common/UnderlineTabs';
import { PagerLock } from '../../hooks/usePagerLock';
import { useSize } from '../../hooks/useSize';
import { frame } from '../../styles/frame.styles';
import { SessionPage, type PageName } from './SessionPage';

/** Pages to swipe or tap between. The platform's own paging does the swipe. */
export function SessionPager({ pages }: { pages: readonly PageName[] }): ReactElement {
  const { t } = useTranslation('session');
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [{ width, height }, measuring] = useSize();
  /** In pages; a fraction during a swipe, when two can be seen. */
  const [position, setPosition] = useState(0);
  const [locked, setLocked] = useState(false);
  const current = Math.round(position);

  const show = (index: number) => {
    setPosition(index);
    scroller.current?.scrollTo({ x: index * width, animated: false });
  };
  const follow = ({ nativeEvent: { contentOffset, layoutMeasurement } }: NativeSyntheticEvent<NativeScrollEvent>) => {
    // Turning or hiding the pager also scrolls it, which is no swipe.
    if (Math.abs(layoutMeasurement.width - width) > 1) return;
    setPosition(Math.round((contentOffset.x / width) * 20) / 20);
  };
  // eslint-disable-next-line react-hooks/exhaustive-deps -- only a new width moves the pages under the viewer
  useEffect(() => scroller.current?.scrollTo({ x: current * width, animated: false }), [width]);

  return (
    <>
      <UnderlineTabs
        label={t('pages.label')}
        options={pages.map((name, index) => ({ value: index, label: t(`pages.${name}`), testID: `page-${name}` }))}
        value={current}
        onChange={show}
      />
      <View style={frame.fill} {...measuring}>
        <ScrollView
          ref={scroller}
          testID="session-pager"
          horizontal
          pagingEnabled
          scrollEnabled={!locked}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={follow}
          style={frame.fill}
        >
          {pages.map((name, index) => (
            <View key={name} style={{ width, height }}>
              <PagerLock value={setLocked}>
                <SessionPage name={name} testID={`pane-${name}`} visible={Math.abs(index - position) < 1} />
              </PagerLock>
            </View>
          ))}
        </ScrollView>
      </View>
    </>
  );
}

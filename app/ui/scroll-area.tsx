import {
  type ComponentRef,
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
  useRef,
} from "react";
import {
  type HostInstance,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { SPACE } from "./tokens.ts";

type ViewRef = RefObject<HostInstance | null>;

const ScrollIntoViewContext = createContext<(target: ViewRef) => void>(() => {});

/** Scrolls the enclosing `ScrollArea` by the least distance that shows `target`. */
export function useScrollIntoView(): (target: ViewRef) => void {
  return use(ScrollIntoViewContext);
}

/** A scroll view that keeps its last `useScrollIntoView` target visible when the keyboard shrinks it. */
export function ScrollArea({
  refreshControl,
  children,
}: Pick<ScrollViewProps, "refreshControl" | "children">): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<HostInstance>(null);
  const lastTargetRef = useRef<ViewRef>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollIntoView = useCallback((target: ViewRef) => {
    lastTargetRef.current = target;
    if (!contentRef.current || viewportRef.current.height === 0) return;
    target.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SPACE.md - viewport.height;
      const maxOffset = top - SPACE.md;
      // For a target taller than the viewport `minOffset` wins, since a field's input and error are at its bottom.
      const offset = Math.max(Math.min(viewport.offset, maxOffset), minOffset, 0);
      if (offset !== viewport.offset) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk && lastTargetRef.current) scrollIntoView(lastTargetRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      // A hardware keyboard or a switch can then scroll content that has no control in it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

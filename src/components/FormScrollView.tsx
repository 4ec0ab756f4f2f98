import { createContext, useCallback, useContext, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, type View } from 'react-native';

const FIELD_MARGIN = 12;

/** A vertical extent within the scrolled content. */
interface Span {
  top: number;
  height: number;
}

/** Keeps `field` visible until the returned function is called. */
type TrackField = (field: View) => () => void;

const TrackFieldContext = createContext<TrackField | null>(null);

/** Returns the nearest scroll offset that shows `field`, or its start if it exceeds `viewport`. */
export function getRevealOffset(field: Span, viewport: Span): number {
  const minOffset = field.top + field.height + FIELD_MARGIN - viewport.height;
  const maxOffset = Math.max(field.top - FIELD_MARGIN, 0);
  return Math.min(Math.max(viewport.top, minOffset), maxOffset);
}

/**
 * Keeps the focused field visible, with its label and error, when the keyboard shrinks the view.
 * React Native does not do this on iOS, and Android scrolls only to the input itself.
 */
export function FormScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const viewportRef = useRef<Span>({ top: 0, height: 0 });

  const revealField = useCallback(() => {
    const viewport = viewportRef.current;
    if (!contentRef.current || viewport.height === 0) return;
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = getRevealOffset({ top, height }, viewport);
      if (offset !== viewport.top) scrollRef.current?.scrollTo({ y: offset });
    });
  }, []);

  // iOS limits a scroll by the view's current height, which is final only once the keyboard is up.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  }, [revealField]);

  const trackField = useCallback<TrackField>(
    (field) => {
      fieldRef.current = field;
      revealField();
      return () => {
        if (fieldRef.current === field) fieldRef.current = null;
      };
    },
    [revealField],
  );

  return (
    <TrackFieldContext value={trackField}>
      <ScrollView
        {...props}
        ref={scrollRef}
        // The prop's type predates React 19, where a ref's value includes null.
        innerViewRef={contentRef as RefObject<View>}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.top = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          revealField();
        }}
      />
    </TrackFieldContext>
  );
}

/**
 * Returns the ref for a field's outer view. The enclosing `FormScrollView` keeps that view visible
 * while `isFocused`, and scrolls to it again when `error` changes.
 */
export function useVisibleFieldRef(isFocused: boolean, error: string | undefined) {
  const trackField = useContext(TrackFieldContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    if (isFocused && fieldRef.current) return trackField?.(fieldRef.current);
  }, [error, isFocused, trackField]);
  return fieldRef;
}

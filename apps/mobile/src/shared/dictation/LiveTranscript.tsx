import { useRef, type ReactElement } from "react";
import { ScrollView } from "react-native";

import { createStyles, radii, spacing, Text } from "@/design-system";

interface LiveTranscriptProps {
  text: string;
  interimLength: number;
}

/**
 * Covers the input during dictation, to dim the interim words and keep the newest in view. Screen
 * readers read the same text from the input.
 */
export function LiveTranscript({ text, interimLength }: LiveTranscriptProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const finalLength = text.length - interimLength;
  return (
    <ScrollView
      ref={scrollRef}
      aria-hidden
      nestedScrollEnabled
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={styles.cover}
      contentContainerStyle={styles.content}
    >
      <Text variant="input">
        {text.slice(0, finalLength)}
        <Text variant="input" color="textTertiary">
          {text.slice(finalLength)}
        </Text>
      </Text>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  cover: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: 14, paddingVertical: spacing.md },
}));

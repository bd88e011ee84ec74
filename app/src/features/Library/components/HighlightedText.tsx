import { highlightWords } from "@chalkline/common/search/highlight";
import type { ComponentProps, ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { Text } from "react-native-paper";
import { useLibraryStyles } from "../styles/useLibraryStyles";

interface HighlightedTextProps extends Omit<
  ComponentProps<typeof Text>,
  "children"
> {
  text: string;
  matchedWords: ReadonlySet<string>;
}

export const HighlightedText = ({
  text,
  matchedWords,
  ...textProps
}: HighlightedTextProps): ReactNode => {
  const styles = useLibraryStyles();
  if (text === "") return null;
  return (
    <Text {...textProps}>
      {highlightWords(text, matchedWords).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} testID="match" style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
};

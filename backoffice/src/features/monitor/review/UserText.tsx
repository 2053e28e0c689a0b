import { Text, type TextProps } from '@mantine/core';
import classes from './review.module.css';

/** Text as a person typed it, with its line breaks and its own direction. */
export function UserText({
  text,
  ...props
}: TextProps & { text: string | null }) {
  return text ? (
    <Text className={classes.userText} {...props}>
      <bdi>{text}</bdi>
    </Text>
  ) : null;
}

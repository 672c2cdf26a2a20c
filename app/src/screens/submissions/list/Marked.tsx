import {parseSearch, rangesIn} from '@crewline/domain';
import {Fragment, type ReactNode} from 'react';
import {Text} from 'react-native';

/** Goes inside a text, and marks in it the words that were searched for. */
export function Marked({
  text,
  typed,
}: {
  text: string;
  typed: string | undefined;
}): ReactNode {
  if (!typed) return text;
  const ranges = rangesIn(parseSearch(typed), text);
  return (
    <>
      {ranges.map(({start, end}, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <Text
            testID="matched"
            className="rounded bg-medium font-rubik-medium text-on-medium">
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
}

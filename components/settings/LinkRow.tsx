import type {ReactNode} from 'react';

import {ButtonRow} from 'components/content/ListRow';
import type {IconName} from 'components/core';
import {useServices} from 'hooks/useRuntime';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  url: string;
}

/** A row that opens a web page in the browser. */
export function LinkRow({url, ...props}: LinkRowProps): ReactNode {
  const {system} = useServices();
  return <ButtonRow role="link" trailingIcon="open-outline" onPress={() => system.openUrl(url)} {...props} />;
}

import { Children, type PropsWithChildren, type ReactNode } from 'react';

import { Divider, ROW_TITLE_INSET } from '@/components/ui/Divider';

/** Separates its rows with hairlines. */
export function RowList({ children }: PropsWithChildren): ReactNode {
  return Children.map(children, (row, index) => (
    <>
      {index > 0 && <Divider inset={ROW_TITLE_INSET} />}
      {row}
    </>
  ));
}

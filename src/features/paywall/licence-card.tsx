import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { entitlementAtom } from '@/state/entitlement';
import { getLicenceDetails } from './licence-text';

/** The current plan and its term, followed by the rows in `children`. */
export function LicenceCard({ children }: { children?: ReactNode }): ReactElement {
  const details = getLicenceDetails(useAtomValue(entitlementAtom));
  return (
    <Card>
      {details.map((detail) => (
        <Row key={detail.title} {...detail} />
      ))}
      {children}
    </Card>
  );
}

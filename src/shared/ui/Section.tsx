import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';
import { Separator } from './Separator';

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** A bordered group with a separator between its children. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionHeading title={title} />}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

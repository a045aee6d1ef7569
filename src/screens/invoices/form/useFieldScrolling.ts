import { createContext, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { InvoiceFieldName } from './invoiceFormValues';

type FieldViews = Map<InvoiceFieldName, View | null>;

/** Each `InvoiceFieldRow` registers its view here, under the names of its fields. */
export const FieldViewsContext = createContext<FieldViews>(new Map());

/** Focus alone does not scroll to a select field, or to a field that is already focused. */
export function useFieldScrolling() {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [fieldViews] = useState<FieldViews>(() => new Map());

  function scrollToField(name: InvoiceFieldName) {
    if (contentRef.current) {
      fieldViews
        .get(name)
        ?.measureLayout(contentRef.current, (_x, y) =>
          scrollViewRef.current?.scrollTo({ y }),
        );
    }
  }

  return { scrollViewRef, contentRef, fieldViews, scrollToField };
}

import { TagsScreen } from '../screens/archive/TagsScreen';
import { TaxReturnScreen } from '../screens/archive/taxReturn/TaxReturnScreen';
import { TrashScreen } from '../screens/archive/TrashScreen';
import { PartnerDetailScreen } from '../screens/partners/PartnerDetailScreen';
import { PartnersScreen } from '../screens/partners/PartnersScreen';
import { DocumentDetailScreen } from '../screens/postbox/DocumentDetailScreen';
import { DocumentViewerScreen } from '../screens/postbox/DocumentViewerScreen';
import { EditPagesScreen } from '../screens/postbox/pages/EditPagesScreen';
import { Stack } from './stack';

export type DocumentParamList = {
  DocumentDetail: { documentId: string };
  DocumentViewer: { documentId: string; pageNumber?: number };
  EditPages: { documentId: string };
  Trash: undefined;
  Tags: undefined;
  TaxReturn: { year: number };
  Partners: undefined;
  PartnerDetail: { partnerId: string };
};

export const documentScreens = (
  <Stack.Group>
    <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
    <Stack.Screen
      name="DocumentViewer"
      component={DocumentViewerScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="EditPages" component={EditPagesScreen} />
    <Stack.Screen name="Trash" component={TrashScreen} />
    <Stack.Screen name="Tags" component={TagsScreen} />
    <Stack.Screen name="TaxReturn" component={TaxReturnScreen} />
    <Stack.Screen name="Partners" component={PartnersScreen} />
    <Stack.Screen name="PartnerDetail" component={PartnerDetailScreen} />
  </Stack.Group>
);

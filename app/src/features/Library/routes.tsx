import { Stack } from "@app/app/routes";
import type { ItemFormValues } from "@chalkline/common/library/itemForm";
import { DeletedItemsScreen } from "./screens/DeletedItemsScreen";
import { ItemDetailScreen } from "./screens/ItemDetailScreen";
import { ItemEditorScreen } from "./screens/ItemEditorScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    /** `query` is the search whose matches the screen highlights. */
    LibraryItem: { itemId: string; query?: string };
    /** Without `itemId`, the editor creates an item. */
    LibraryItemEditor: { itemId?: string; initialValues: ItemFormValues };
    DeletedLibraryItems: undefined;
  }
}

export const libraryScreens = (
  <>
    <Stack.Screen name="LibraryItem" component={ItemDetailScreen} />
    <Stack.Screen name="LibraryItemEditor" component={ItemEditorScreen} />
    <Stack.Screen name="DeletedLibraryItems" component={DeletedItemsScreen} />
  </>
);

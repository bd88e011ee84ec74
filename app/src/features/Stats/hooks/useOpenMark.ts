import type { Mark } from "@chalkline/common/charts/chart";
import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens the list of a mark's notes. */
export const useOpenMark = (): ((mark: Mark) => void) => {
  const navigation = useNavigation();
  return (mark) => {
    navigation.navigate("FilteredNotes", {
      title: mark.label,
      filter: mark.getFilter(),
    });
  };
};

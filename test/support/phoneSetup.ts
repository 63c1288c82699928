import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";
import mockSafeAreaContext from "react-native-safe-area-context/jest/mock";

jest.mock("react-native-safe-area-context", () => mockSafeAreaContext);

// The first render of a file transforms React Native's lazily required modules.
configure({ asyncUtilTimeout: 20_000 });

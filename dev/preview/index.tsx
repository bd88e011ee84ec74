import { App } from "@app/app/App";
import { createAppRuntime } from "@app/app/runtime";
import iconFont from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { registerRootComponent } from "expo";
import { loadAsync as loadFonts } from "expo-font";
import type { ReactNode } from "react";
import {
  createBrowserDevice,
  isPreviewOffline,
  setPreviewOffline,
} from "./browserDevice";
import "./preview.css";

const MAX_PHONE_WIDTH = 600;

/** A wide window frames the app at a phone's size, with a switch for its network. */
const PhoneFrame = (): ReactNode => (
  <div className="desk">
    <iframe title="Chalkline" src="/" />
    <label>
      <input
        type="checkbox"
        defaultChecked={isPreviewOffline()}
        onChange={({ target }) => {
          setPreviewOffline(target.checked);
        }}
      />
      No signal
    </label>
  </div>
);

// The icon package loads its font by itself only on a phone.
loadFonts({ MaterialDesignIcons: iconFont }).catch(console.error);

const runtime = createAppRuntime(createBrowserDevice());
const PhoneApp = (): ReactNode => <App runtime={runtime} />;

registerRootComponent(innerWidth > MAX_PHONE_WIDTH ? PhoneFrame : PhoneApp);

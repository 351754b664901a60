import { type ReactElement, useImperativeHandle, useRef } from "react";
import { WebView as NativeWebView } from "react-native-webview";
import type { WebViewProps } from "../views";
import { files } from "./files";

export function WebView({ ref, pagePath, onMessage, onCrash }: WebViewProps): ReactElement {
  const view = useRef<NativeWebView>(null);
  const uri = files.uriOf(pagePath);

  useImperativeHandle(
    ref,
    () => ({
      postMessage(message) {
        // The view's own postMessage fires on the window on iOS, but on the document on Android.
        const event = `new MessageEvent("message", ${JSON.stringify({ data: message })})`;
        view.current?.injectJavaScript(`window.dispatchEvent(${event}); true;`);
      },
    }),
    [],
  );

  return (
    <NativeWebView
      ref={view}
      source={{ uri }}
      originWhitelist={["file://*"]}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={uri.slice(0, uri.lastIndexOf("/") + 1)}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => onCrash()}
      onRenderProcessGone={() => onCrash()}
    />
  );
}

import { fireEvent, render, screen } from "@testing-library/react-native";
import { runInNewContext } from "node:vm";
import { createRef } from "react";
import { WebView } from "./WebView";

const mockInjectJavaScript = jest.fn();

jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return <View testID="page" {...props} />;
    },
  };
});

function openPage(props = {}) {
  render(<WebView pagePath="models/viewer.html" {...props} />);
  return screen.getByTestId("page");
}

test("the page loads from its file, with leave to read its own folder", () => {
  expect(openPage().props).toMatchObject({
    source: { uri: "file:///mock/document/models/viewer.html" },
    allowingReadAccessToURL: "file:///mock/document/models/",
    allowFileAccess: true,
    originWhitelist: ["file://*"],
  });
});

test("a message reaches the page's window as the text that it was", () => {
  const ref = createRef();
  const window = { dispatchEvent: jest.fn() };
  const MessageEvent = jest.fn((type, { data }) => ({ type, data }));
  openPage({ ref });

  ref.current.postMessage('Wall "A"); \\ \n');
  runInNewContext(mockInjectJavaScript.mock.lastCall[0], { window, MessageEvent });

  expect(window.dispatchEvent).toHaveBeenCalledWith({ type: "message", data: 'Wall "A"); \\ \n' });
});

test("the page's message is handed on as text", () => {
  const onMessage = jest.fn();

  fireEvent(openPage({ onMessage }), "message", { nativeEvent: { data: "ready" } });

  expect(onMessage).toHaveBeenCalledWith("ready");
});

test.each(["contentProcessDidTerminate", "renderProcessGone"])("%s is a crash", (event) => {
  const onCrash = jest.fn();

  fireEvent(openPage({ onCrash }), event);

  expect(onCrash).toHaveBeenCalledTimes(1);
});

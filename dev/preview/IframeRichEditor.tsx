import type { ReactNode } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';

// The library's types omit the members that connect the editor to its web view.
declare module 'react-native-pell-rich-editor' {
  interface RichEditor {
    state: { html: { html: string } };
    setRef(bridge: { postMessage: (message: string) => void }): void;
    onMessage(event: { nativeEvent: { data: string } }): void;
    init(): void;
  }
}

/** The editor's script reads the bridge as soon as it runs. */
const BRIDGE_SCRIPT = '<script>window.ReactNativeWebView = frameElement.bridge;</script>';

/** Runs the editor's own HTML in an iframe, because react-native-webview has no web build. */
export class IframeRichEditor extends RichEditor {
  connectFrame = (frame: HTMLIFrameElement | null): void => {
    if (!frame) return;
    const postMessage = (data: string): void => this.onMessage({ nativeEvent: { data } });
    Object.assign(frame, { bridge: { postMessage } });
    this.setRef({ postMessage: (message) => frame.contentWindow?.postMessage(message) });
  };

  renderWebView(): ReactNode {
    return (
      <iframe
        ref={this.connectFrame}
        title="Editor"
        srcDoc={this.state.html.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
        onLoad={() => this.init()}
        style={{ flex: 1, minHeight: 0, border: 0 }}
      />
    );
  }
}

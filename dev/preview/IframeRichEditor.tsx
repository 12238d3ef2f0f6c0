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

/** Runs the editor's own HTML in an iframe, because react-native-webview has no web build. */
export class IframeRichEditor extends RichEditor {
  connectFrame(frameWindow: Window | null): void {
    if (!frameWindow) return;
    const postMessage = (data: string): void => this.onMessage({ nativeEvent: { data } });
    Object.assign(frameWindow, { ReactNativeWebView: { postMessage } });
    this.setRef({ postMessage: (message) => frameWindow.postMessage(message) });
    this.init();
  }

  renderWebView(): ReactNode {
    return (
      <iframe
        title="Editor"
        srcDoc={this.state.html.html}
        onLoad={({ currentTarget }) => this.connectFrame(currentTarget.contentWindow)}
        style={{ flex: 1, minHeight: 0, border: 0 }}
      />
    );
  }
}

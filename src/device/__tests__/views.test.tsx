import { render, screen } from '@testing-library/react-native';
import { VideoPlayer } from '../views/VideoPlayer';
import { WebPage } from '../views/WebPage';

jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const nativeView = { seek: jest.fn(), injectJavaScript: jest.fn() };

/** Returns the props that the library's component received. */
function renderNativeView(element) {
  return render(element, { createNodeMock: () => nativeView }).root.props;
}

beforeEach(() => jest.clearAllMocks());

describe('VideoPlayer', () => {
  const props = {
    uri: 'file:///a.mp4',
    paused: true,
    seekRequest: null,
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };

  it('reports the duration of a paused video', () => {
    renderNativeView(<VideoPlayer {...props} />).onLoad({ currentTime: 0, duration: 12 });
    expect(props.onProgress).toHaveBeenCalledWith(0, 12_000);
  });

  it('converts progress to milliseconds', () => {
    const video = renderNativeView(<VideoPlayer {...props} />);
    video.onProgress({ currentTime: 1.5, seekableDuration: 12 });
    expect(props.onProgress).toHaveBeenCalledWith(1500, 12_000);
  });

  it('seeks once for each request object, in seconds', () => {
    const seekRequest = { positionMs: 2500 };
    renderNativeView(<VideoPlayer {...props} seekRequest={seekRequest} />);
    screen.rerender(<VideoPlayer {...props} seekRequest={seekRequest} paused={false} />);
    screen.rerender(<VideoPlayer {...props} seekRequest={{ positionMs: 2500 }} />);
    expect(nativeView.seek.mock.calls).toEqual([[2.5], [2.5]]);
  });

  it("wraps the library's error object in an Error", () => {
    renderNativeView(<VideoPlayer {...props} />).onError({ error: { errorCode: '23003' } });
    expect(props.onError.mock.lastCall[0].message).toContain('23003');
  });
});

describe('WebPage', () => {
  const props = {
    url: 'https://example.org/a%20b',
    onUrlChange: jest.fn(),
    onProgress: jest.fn(),
    onError: jest.fn(),
  };

  it.each([props.url, 'http://example.org/a%20b'])('loads %s over https', (url) => {
    expect(renderNativeView(<WebPage {...props} url={url} />).source).toEqual({ uri: props.url });
  });

  it('refuses an initial URL that is not http(s)', () => {
    expect(() => render(<WebPage {...props} url="file:///notes.db" />)).toThrow('http(s)');
  });

  it('leaves no origin for the library to open in another app', () => {
    expect(renderNativeView(<WebPage {...props} />).originWhitelist).toEqual(['*']);
  });

  it.each([
    [{ url: 'https://example.org/next' }, true],
    [{ url: 'about:srcdoc', isTopFrame: false }, true],
    [{ url: 'about:blank', isTopFrame: true }, false],
    [{ url: 'intent://scan/#Intent;end' }, false],
    [{ url: 'file:///notes.db', isTopFrame: false }, false],
    [{ url: 'tel:123' }, false],
  ])('answers navigation request %j with %s', (request, expected) => {
    const webView = renderNativeView(<WebPage {...props} />);
    expect(webView.onShouldStartLoadWithRequest(request)).toBe(expected);
  });

  it('opens a new window in the current one', () => {
    const webView = renderNativeView(<WebPage {...props} />);
    webView.onOpenWindow({ nativeEvent: { targetUrl: 'https://example.org/"a"' } });
    expect(nativeView.injectJavaScript).toHaveBeenCalledWith(
      'location.assign("https://example.org/\\"a\\""); true;',
    );
  });

  it('ignores a new window that is not http(s)', () => {
    const webView = renderNativeView(<WebPage {...props} />);
    webView.onOpenWindow({ nativeEvent: { targetUrl: 'mailto:a@example.org' } });
    expect(nativeView.injectJavaScript).not.toHaveBeenCalled();
  });

  it('reports a load failure', () => {
    const webView = renderNativeView(<WebPage {...props} />);
    webView.onError({ nativeEvent: { description: 'net::ERR_INTERNET_DISCONNECTED' } });
    expect(props.onError).toHaveBeenCalledWith(new Error('net::ERR_INTERNET_DISCONNECTED'));
  });
});

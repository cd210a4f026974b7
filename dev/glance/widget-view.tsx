import {
  Children,
  type CSSProperties,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

function isElementOf<Props>(
  node: ReactNode,
  component: (props: Props) => ReactNode,
): node is ReactElement<Props> {
  return isValidElement(node) && node.type === component;
}

function toCss(style: FlexWidgetStyle = {}): CSSProperties {
  const { paddingHorizontal, flexGap, backgroundGradient: gradient, ...sameInCss } = style;
  return {
    display: 'flex',
    flex: 'none',
    flexDirection: 'column',
    boxSizing: 'border-box',
    maxWidth: '100%',
    paddingLeft: paddingHorizontal,
    paddingRight: paddingHorizontal,
    gap: flexGap,
    backgroundImage: gradient && `linear-gradient(${gradient.from}, ${gradient.to})`,
    ...sameInCss,
  };
}

interface WidgetViewProps {
  children: ReactNode;
  onClickAction(clickAction: string): void;
}

function FlexView({
  style,
  clickAction,
  accessibilityLabel,
  children,
  onClickAction,
}: FlexWidgetProps & Pick<WidgetViewProps, 'onClickAction'>) {
  const isButton = clickAction !== undefined && clickAction !== 'OPEN_URI';
  return (
    <div
      role={isButton ? 'button' : undefined}
      aria-label={isButton ? accessibilityLabel : undefined}
      onClick={isButton ? () => onClickAction(clickAction) : undefined}
      style={{ ...toCss(style), cursor: isButton ? 'pointer' : undefined }}
    >
      <WidgetView onClickAction={onClickAction}>{children}</WidgetView>
    </div>
  );
}

/** Draws the app's widget layouts with CSS. It approximates Android's views, which draw them on a phone. */
export function WidgetView({ children, onClickAction }: WidgetViewProps): ReactNode {
  function renderNode(node: ReactNode): ReactNode {
    if (isElementOf(node, FlexWidget))
      return <FlexView {...node.props} onClickAction={onClickAction} />;
    if (isElementOf(node, OverlapWidget)) {
      const renderLayer = (layer: ReactNode) => (
        <div style={{ gridArea: '1 / 1' }}>{renderNode(layer)}</div>
      );
      return (
        <div style={{ display: 'grid' }}>{Children.map(node.props.children, renderLayer)}</div>
      );
    }
    if (isElementOf(node, TextWidget)) {
      const { text, maxLines, style } = node.props;
      const clamping = {
        display: '-webkit-box',
        WebkitBoxOrient: 'vertical',
        WebkitLineClamp: maxLines,
      } as const;
      return (
        <div style={{ ...toCss(style), ...clamping, overflow: 'hidden', lineHeight: 'normal' }}>
          {text}
        </div>
      );
    }
    if (isElementOf(node, ImageWidget)) {
      const { image, radius, style } = node.props;
      return (
        <img
          alt=""
          src={String(image)}
          style={{ ...toCss(style), objectFit: 'cover', borderRadius: radius }}
        />
      );
    }
    if (isElementOf(node, SvgWidget)) {
      const { svg, style } = node.props;
      return (
        <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} style={toCss(style)} />
      );
    }
    // Like the library, call any other component as a plain function.
    if (!isValidElement(node) || typeof node.type !== 'function') return null;
    return renderNode(Reflect.apply(node.type, undefined, [node.props]));
  }

  return Children.map(children, renderNode);
}

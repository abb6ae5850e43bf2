import { Lexer, type MarkedToken, type Token } from 'marked';

export interface TextSpan {
  text: string;
  isStrong: boolean;
}

export type MarkdownBlock =
  | { type: 'heading' | 'caution'; text: string }
  | { type: 'paragraph'; spans: TextSpan[] }
  | { type: 'list'; isOrdered: boolean; items: TextSpan[][] };

/** Syntax that the app does not style, such as a link or HTML, is reduced to plain text. */
function collectSpans(tokens: Token[], isStrong = false): TextSpan[] {
  return (tokens as MarkedToken[]).flatMap(token => {
    if ('tokens' in token && token.tokens) {
      return collectSpans(token.tokens, isStrong || token.type === 'strong');
    }
    const isInlineText = token.type === 'text' || token.type === 'escape' || token.type === 'codespan';
    return [{ text: isInlineText ? token.text.replaceAll('\n', ' ') : token.raw, isStrong }];
  });
}

function collectText(tokens: Token[]): string {
  return collectSpans(tokens)
    .map(span => span.text)
    .join('');
}

export function parseMarkdown(markdown: string): MarkdownBlock[] {
  return (Lexer.lex(markdown) as MarkedToken[]).flatMap((token): MarkdownBlock[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
      case 'def':
        return [];
      case 'heading':
        return [{ type: 'heading', text: collectText(token.tokens) }];
      case 'blockquote':
        return [{ type: 'caution', text: collectText(token.tokens) }];
      case 'list':
        return [
          {
            type: 'list',
            isOrdered: token.ordered,
            items: token.items.map(item => collectSpans(item.tokens)),
          },
        ];
      default:
        return [{ type: 'paragraph', spans: collectSpans([token]) }];
    }
  });
}

import {createContext} from 'react';
import type {ScrollViewInstance, TextInputInstance, ViewInstance} from 'react-native';

const MARGIN = 12;

/** Moves a page's focus and scroll position: Next, jumping to a problem, and staying clear of the keyboard. */
export class PageController {
  private scroller: ScrollViewInstance | null = null;
  private content: ViewInstance | null = null;
  private readonly inputs = new Map<string, TextInputInstance>();
  private readonly parts = new Map<string, ViewInstance>();
  private awaited: string | undefined;
  private awaitedPart: string | undefined;
  private reveal: ((field: string) => void) | undefined;
  private focused: ViewInstance | null = null;
  private top = 0;
  private height = 0;

  readonly setScroller = (scroller: ScrollViewInstance | null): void => {
    this.scroller = scroller;
  };

  readonly setContent = (content: ViewInstance | null): void => {
    this.content = content;
  };

  scrolledTo(top: number): void {
    this.top = top;
  }

  /** The keyboard opening is a resize. */
  resized(height: number): void {
    const shrank = height < this.height;
    this.height = height;
    if (shrank) this.keepInView(this.focused);
  }

  register(field: string, input: TextInputInstance | null): void {
    if (!input) {
      this.inputs.delete(field);
      return;
    }
    this.inputs.set(field, input);
    if (this.awaited === field) this.focus(field);
  }

  /** A field that is not on screen yet gets the focus when it appears. */
  focus(field: string): void {
    const input = this.inputs.get(field);
    this.awaited = input ? undefined : field;
    if (input) input.focus();
    else this.reveal?.(field);
  }

  /** `reveal` is told of a field that is to be focused but is not on screen. Gives the way to stop. */
  whenAbsent(reveal: (field: string) => void): () => void {
    this.reveal = reveal;
    if (this.awaited !== undefined) reveal(this.awaited);
    return () => (this.reveal = undefined);
  }

  /** Tells which view holds the focused field, with its label and message. */
  keepInView(view: ViewInstance | null): void {
    this.focused = view;
    this.measure(view, (top, height) => {
      const least = top + height + MARGIN - this.height;
      const y = Math.min(Math.max(this.top, least), top - MARGIN);
      if (y !== this.top) this.scroller?.scrollTo({y: Math.max(0, y), animated: false});
    });
  }

  scrollTo(view: ViewInstance | null): void {
    this.measure(view, y => this.scroller?.scrollTo({y, animated: false}));
  }

  /** Names a part of the page for `scrollToPart`. */
  registerPart(name: string, view: ViewInstance | null): void {
    if (!view) {
      this.parts.delete(name);
      return;
    }
    this.parts.set(name, view);
    if (this.awaitedPart === name) this.scrollToPart(name);
  }

  /** A part that is not on screen yet is scrolled to when it appears. */
  scrollToPart(name: string): void {
    const view = this.parts.get(name);
    this.awaitedPart = view ? undefined : name;
    if (view) this.scrollTo(view);
  }

  /** For new content: goes to the top, and stops waiting for anything in the old. */
  reset(): void {
    this.awaited = undefined;
    this.awaitedPart = undefined;
    this.focused = null;
    this.top = 0;
    this.scroller?.scrollTo({y: 0, animated: false});
  }

  private measure(view: ViewInstance | null, then: (top: number, height: number) => void): void {
    if (this.content)
      view?.measureLayout(this.content, (_left, top, _width, height) => then(top, height));
  }
}

export const PageContext = createContext<PageController | undefined>(undefined);

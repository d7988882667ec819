import {z} from 'zod';
import {request} from '../../platform/request';
import {pass} from '../../testing/standIn';
import {LinkError, TooLarge} from '../errors';
import {Transport} from './transport';

let socket;
let xhr;
let controller;
let transport;
beforeEach(() => {
  jest.useFakeTimers();
  // As on Android, `close` does nothing until the socket is open.
  globalThis.WebSocket = jest.fn(() => {
    socket = {
      isOpen: false,
      close: () => (socket.isOpen = false),
      open: () => ((socket.isOpen = true), socket.onopen?.()),
    };
    return socket;
  });
  globalThis.XMLHttpRequest = jest.fn(() => {
    xhr = {
      status: 200,
      responseText: '',
      open: jest.fn(),
      setRequestHeader: jest.fn(),
      send: jest.fn(),
      abort: jest.fn(),
      receive: text => ((xhr.responseText += text), xhr.onprogress({loaded: 0})),
    };
    return xhr;
  });
  controller = new AbortController();
  transport = new Transport('127.0.0.1', controller.signal, {request}, 5000);
});

describe('the live status', () => {
  const listen = (heard = jest.fn()) =>
    transport.listen('/live', z.number(), heard).catch(error => error);

  test('is closed even if it was ended during its handshake', async () => {
    const ended = listen();
    controller.abort();
    await ended;
    socket.open();
    expect(socket.isOpen).toBe(false);
  });

  test('takes an unreadable message for silence', async () => {
    const heard = jest.fn();
    const ended = listen(heard);
    socket.open();
    for (const data of ['1', '<html>', '2', '<html>']) {
      socket.onmessage({data});
      await pass(2000);
    }
    expect([heard.mock.calls, socket.isOpen]).toEqual([[[1], [2]], true]);
    await pass(1000);
    expect([await ended, socket.isOpen]).toEqual([expect.any(LinkError), false]);
  });
});

describe('a request on a phone', () => {
  const ask = body => transport.request('/x', z.number(), body).catch(error => error);

  test('posts its body, and lasts as long as the reply keeps coming', async () => {
    const reply = ask('{}');
    for (const digit of '123') {
      await pass(4999);
      xhr.receive(digit);
    }
    xhr.onload();
    expect(await reply).toBe(123);
    expect([xhr.open.mock.calls, xhr.send.mock.calls]).toEqual([
      [['POST', 'http://127.0.0.1/x']],
      [['{}']],
    ]);
  });

  test.each([
    ['5 s of silence', () => pass(5000), LinkError],
    ['a drop', () => xhr.onerror(), LinkError],
    ['the byte after 2 MB', () => xhr.receive(' '.repeat(2_000_001)), TooLarge],
  ])('is cut at %s', async (_, act, error) => {
    const reply = ask();
    await act();
    expect(await reply).toBeInstanceOf(error);
    expect(xhr.abort).toHaveBeenCalled();
  });
});

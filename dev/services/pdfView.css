.pdf-pages {
  position: absolute;
  inset: 0;
  display: flex;
  overflow: auto;

  > div {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: center;
    width: 100%;
  }

  img {
    max-width: 100%;
    box-shadow: 0 1px 4px #0f172a29;
  }

  &.paged {
    scroll-snap-type: x mandatory;

    > div {
      scroll-snap-align: center;
    }

    img {
      max-height: 100%;
    }
  }

  &.zoomable {
    flex-direction: column;
    justify-content: safe center;
    gap: 8px;

    > div:empty {
      aspect-ratio: 210 / 297;
    }

    &[data-zoomed='true'] > div {
      width: 220%;
    }
  }
}

from core.downloads import build_download


async def test_download_is_read_in_chunks_under_asgi():
    response = build_download("large.zip", lambda output: output.write(bytes(1_000_000)))

    first_chunk = await anext(aiter(response))

    assert len(first_chunk) == response.file_to_stream.tell() < 1_000_000
    response.file_to_stream.close()

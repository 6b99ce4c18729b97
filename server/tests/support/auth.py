"""Signs in through the API, reading the code from the fake gateway."""

PHONE = "+923001234567"


async def post_code_request(env, phone=PHONE, language="en"):
    return await env.client.post("/v1/auth/codes", json={"phone": phone, "language": language})


def get_last_code(env):
    return env.sms.sent[-1].text[:6]


async def request_code(env, phone=PHONE):
    (await post_code_request(env, phone)).raise_for_status()
    return get_last_code(env)


async def post_code(env, code, phone=PHONE, **overrides):
    body = {"phone": phone, "code": code, "language": "en", "isWomanRider": True} | overrides
    return await env.client.post("/v1/auth/sessions", json=body)


async def sign_in(env, phone=PHONE):
    return (await post_code(env, await request_code(env, phone), phone)).raise_for_status().json()


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"
